import { HistoryList } from '@/components/history/HistoryList';

export default function HistoryRoute() {
  return <HistoryList />;
}
