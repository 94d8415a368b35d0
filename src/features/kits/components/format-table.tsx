import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, type ColorToken } from '@/constants/design-tokens';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { UNREADABLE_LABEL } from '@/services/file-status';
import { formatDimensions } from '@/utils/format';
import { formatByteSize } from '@/utils/format-byte-size';
import type { Size } from '@/utils/geometry';

import type { FormatStatus } from '../utils/kit-description';
import { FORMAT_LABELS, type KitFormat } from '../utils/kit-formats';

const STATUS_STYLES: Record<FormatStatus, { label: string; color: ColorToken; icon?: LucideIcon; isBusy?: true }> = {
  waiting: { label: 'Waiting', color: 'textSecondary' },
  rendering: { label: 'Rendering', color: 'textPrimary', isBusy: true },
  checking: { label: 'Checking', color: 'textPrimary', isBusy: true },
  verified: { label: 'Verified', color: 'success', icon: ShieldCheck },
  changed: { label: 'Changed', color: 'warning', icon: TriangleAlert },
  unreadable: { label: UNREADABLE_LABEL, color: 'danger', icon: FileX },
};

export function StatusLabel({ status }: { status: FormatStatus }): ReactElement {
  const { label, color, icon, isBusy } = STATUS_STYLES[status];
  return (
    <View className="flex-row items-center gap-1.5">
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} style={{ transform: [{ scale: 0.75 }] }} />}
      {icon && <Icon icon={icon} size="small" color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** A `KitOutput` with a `status` is a valid row. */
export interface FormatRow extends Size {
  format: KitFormat;
  bytes?: number;
  status: FormatStatus;
}

function FormatTableRow({ format, width, height, bytes, status }: FormatRow): ReactElement {
  const { isShort, isNarrow } = useWindowLayout();
  const label = FORMAT_LABELS[format];
  const details = [formatDimensions({ width, height }), ...(bytes === undefined ? [] : [formatByteSize(bytes)])];

  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, ...details, STATUS_STYLES[status].label].join(', ')}
      className={`flex-row items-center gap-2 py-1 ${isShort || isNarrow ? 'min-h-9' : 'min-h-11'}`}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" className="min-w-16">
          {label}
        </Text>
        <Text variant="mono" color="textSecondary" className="shrink" style={{ letterSpacing: -0.6 }}>
          {details.join(' · ')}
        </Text>
      </View>
      <StatusLabel status={status} />
    </View>
  );
}

export function FormatTable({ rows }: { rows: readonly FormatRow[] }): ReactElement {
  return (
    <Card role="list" className="px-3.5 py-1">
      {rows.map((row) => (
        <FormatTableRow key={row.format} {...row} />
      ))}
    </Card>
  );
}
