export { Today as default } from '@/components/today/Today';
