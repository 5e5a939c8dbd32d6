export { Calendar as default } from '@/components/calendar/Calendar';
