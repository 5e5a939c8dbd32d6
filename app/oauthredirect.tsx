export { OAuthRedirect as default } from '@/components/sources/OAuthRedirect';
