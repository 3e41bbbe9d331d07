import type { ConfigContext } from 'expo/config';

export default ({ config }: ConfigContext) => ({ ...config, extra: { apiUrl: process.env.API_URL } });
