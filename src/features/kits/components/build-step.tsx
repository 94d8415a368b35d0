import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { DetailHeader } from '@/components/layout/header';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { STANDARD_TIMING } from '@/components/ui/motion';
import { colors } from '@/constants/design-tokens';

import { FormatMosaic } from './format-mosaic';
import { FormatTable } from './format-table';
import { KitDetailLayout } from './kit-detail-layout';
import { CroppedImage } from './source-image';
import type { ActiveBuild } from '../hooks/use-kit-build';
import type { KitEditor } from '../hooks/use-kit-editor';
import type { BuildProgress } from '../services/build-kit';
import type { FormatStatus } from '../utils/kit-description';
import { FORMAT_SIZES, KIT_FORMATS, type KitFormat } from '../utils/kit-formats';

type BuildStatus = Extract<FormatStatus, 'waiting' | 'rendering' | 'checking' | 'verified'>;

const TILE_OPACITIES: Record<BuildStatus, number> = { waiting: 0.2, rendering: 0.5, checking: 0.75, verified: 1 };

function getBuildStatus(format: KitFormat, progress: BuildProgress | null): BuildStatus {
  if (!progress) return 'waiting';
  if (format === progress.format) return progress.step;
  return KIT_FORMATS.indexOf(format) < KIT_FORMATS.indexOf(progress.format) ? 'verified' : 'waiting';
}

function BuildTile({ status, children }: PropsWithChildren<{ status: BuildStatus }>): ReactElement {
  const opacity = TILE_OPACITIES[status];
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(opacity, STANDARD_TIMING) }));
  return (
    <Animated.View aria-hidden style={opacityStyle}>
      {children}
    </Animated.View>
  );
}

function ProgressFill({ fraction }: { fraction: SharedValue<number> }): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${(fraction.get() - 1) * 100}%` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.progress }, offsetStyle]} />;
}

interface BuildStepProps {
  editor: KitEditor;
  build: ActiveBuild;
  onCancel: () => void;
}

export function BuildStep({ editor, build, onCancel }: BuildStepProps): ReactElement {
  const { name, formats } = editor.draft;
  const { progress, isCancelling, completedFraction } = build;
  const formatNumber = progress ? formats.indexOf(progress.format) + 1 : 1;
  const rows = formats.map((format) => ({ format, ...FORMAT_SIZES[format], status: getBuildStatus(format, progress) }));

  return (
    <>
      <DetailHeader
        leading={<IconButton label="Cancel build" icon={X} isDisabled={isCancelling} onPress={onCancel} />}
        title={name.trim()}
        subtitle="Building your kit"
      />
      <KitDetailLayout
        pictures={
          <FormatMosaic
            formats={formats}
            renderTile={(format, size) => (
              <BuildTile status={getBuildStatus(format, progress)}>
                <CroppedImage editor={editor} format={format} size={size} />
              </BuildTile>
            )}
          />
        }
        summary={<FormatTable rows={rows} />}
        details={null}
        actions={
          <Button
            label={isCancelling ? 'Cancelling…' : `Building ${formatNumber} of ${formats.length}`}
            variant="secondary"
            isBusy
            background={<ProgressFill fraction={completedFraction} />}
            onPress={onCancel}
          />
        }
      />
    </>
  );
}
