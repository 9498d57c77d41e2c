import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';

import type { DevEnvironment } from './DevEnvironment';
import { DevPanel } from './panel/DevPanel';
import { type InitialData, prepareInstallation, resetInstallation } from './resetInstallation';

export function DevApp({ environment }: { environment: DevEnvironment }): ReactNode {
  const [isInstalled, setIsInstalled] = useState(false);

  useEffect(() => {
    void prepareInstallation(environment).then(() => setIsInstalled(true));
  }, [environment]);

  async function handleReset(initialData: InitialData): Promise<void> {
    setIsInstalled(false);
    await resetInstallation(environment, initialData);
    setIsInstalled(true);
  }

  return (
    <View style={styles.container}>
      {isInstalled && <App services={environment.services} />}
      <DevPanel environment={environment} onReset={handleReset} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
