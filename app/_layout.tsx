export { Root as default } from '@/components/layout/Root';
