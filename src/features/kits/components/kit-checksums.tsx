import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatPercent } from '@/utils/format';

import type { KitOutput } from '../utils/kit';
import { getOutputFileName } from '../utils/kit-paths';
import { VERIFICATION_NOTE } from '../utils/manifest';

export function KitChecksums({ outputs }: { outputs: KitOutput[] }): ReactElement {
  return (
    <Card className="gap-3 p-3.5">
      <Text role="heading" variant="heading">
        SHA-256 hashes
      </Text>
      {outputs.map(({ format, sha256, upscaled, scale }) => (
        <View key={format} className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label">{getOutputFileName(format)}</Text>
            <Text variant="caption" color="textSecondary">
              {upscaled ? `Enlarged to ${formatPercent(scale)}` : 'Full detail'}
            </Text>
          </View>
          <Text selectable variant="mono" color="textSecondary">
            {sha256}
          </Text>
        </View>
      ))}
      <View className="h-px bg-outline" />
      <Text variant="caption" color="textSecondary">
        {VERIFICATION_NOTE}
      </Text>
    </Card>
  );
}
