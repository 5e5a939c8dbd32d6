export { OAuthRedirect as default } from '@/components/profile/OAuthRedirect';
