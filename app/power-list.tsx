export { PowerList as default } from '@/components/power-list/PowerList';
