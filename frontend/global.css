@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  @apply bg-page;
}
