import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Uses a lighter fill, for a card inside a sheet. */
  isRaised?: boolean;
}

/** A filled group of content. The caller sets the padding. */
export function Card({ isRaised = false, className = '', ...viewProps }: CardProps): ReactElement {
  return (
    <View className={`rounded-card ${isRaised ? 'bg-surface-raised' : 'bg-surface'} ${className}`} {...viewProps} />
  );
}
