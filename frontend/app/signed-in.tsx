export { ProviderReturnScreen as default } from '@/features/account/provider-return-screen';
