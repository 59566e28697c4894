import { useEffect } from 'react';
import { installApp } from '@/lib/offline/install';
import { HomeScreenAdvice } from './HomeScreenAdvice';
import { OfflineStatus } from './OfflineStatus';

export function InstallNotices() {
  useEffect(() => void installApp(), []);
  return (
    <>
      <HomeScreenAdvice />
      <OfflineStatus />
    </>
  );
}
