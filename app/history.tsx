import { laterScreen } from '@/components/layout/later';

export default laterScreen('History');
