import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { lastCameraUse } from './camera-meter';
import { lastFault } from './last-fault';
import { loadTest } from './load-test';
import { writeReport } from './report';
import { runSelfTest } from './self-test';

export interface Diagnosis {
  verdict: 'passed' | 'failed';
  report: string;
}

function describeDevice(): string {
  if (Platform.OS === 'web') return navigator.userAgent;
  if (Platform.OS !== 'android') return `iOS ${Platform.Version}`;
  const { Manufacturer, Model, Release } = Platform.constants;
  return `${Manufacturer} ${Model}, Android ${Release}`;
}

export async function diagnose(signal: AbortSignal): Promise<Diagnosis> {
  const selfTest = await runSelfTest(loadTest, signal);
  const report = writeReport({
    app: `${Constants.expoConfig?.version}, ${__DEV__ ? 'debug' : 'release'} build`,
    device: describeDevice(),
    selfTest,
    camera: lastCameraUse(),
    fault: lastFault(),
  });
  return { verdict: selfTest.failure === null ? 'passed' : 'failed', report };
}
