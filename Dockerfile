# The server only. The web app is static files: see docs/deployment.md.
FROM node:24-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --workspace backend --workspace core --ignore-scripts \
  && npm run build --workspace backend \
  && npm ci --workspace backend --workspace core --ignore-scripts --omit dev

FROM node:24-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/backend backend
USER node
EXPOSE 3000
CMD ["node", "backend/dist/main.js"]
