import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASSES = 'rounded-card border border-outline bg-card';

/** A surface without padding. */
export function Card({ className, ...viewProps }: ViewProps) {
  return <View className={clsx(CARD_CLASSES, className)} {...viewProps} />;
}

export function Divider() {
  return <View className="mx-4 h-px bg-track" />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...viewProps }: ViewProps) {
  return (
    <Card {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-outline bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
