import type { ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetColors, WidgetSnapshot } from '@/shared/services/widgetServices';
import type { ColorMode } from '@/shared/theme/accentThemes';

import { createAppUrl } from './widgetLinks';

// The library calls these components as plain functions: they can use neither hooks nor fragments.

export const START_CLICK_ACTION = 'START_SESSION';

const HEADING_MIN_HEIGHT_DP = 148;
const TWO_LINE_TITLE_MIN_HEIGHT_DP = 176;
const BUTTON_STYLE = {
  height: 44,
  borderRadius: 22,
  paddingHorizontal: 14,
  justifyContent: 'center',
} as const;

interface SectionProps {
  snapshot: WidgetSnapshot;
  colors: WidgetColors;
}

function createPlayIcon(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M6 3l15 9-15 9z"
    fill="${color}" stroke="${color}" stroke-width="3" stroke-linejoin="round"/></svg>`;
}

function createRingIcon(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}"
    stroke-width="4"><circle cx="12" cy="12" r="9" opacity="0.25"/>
    <path d="M12 3a9 9 0 1 1-8.84 10.69" stroke-linecap="round"/></svg>`;
}

/** The bitmap is always laid out left to right, so a right-to-left row reverses its children. */
function Row({ isRtl, children, style, ...clickProps }: FlexWidgetProps & { isRtl: boolean }) {
  const items: ReactNode[] = [children].flat();
  return (
    <FlexWidget {...clickProps} style={{ flexDirection: 'row', alignItems: 'center', ...style }}>
      {isRtl ? items.reverse() : items}
    </FlexWidget>
  );
}

function Label({ text, ...style }: TextWidgetStyle & { text: string }) {
  return (
    <TextWidget text={text} maxLines={1} truncate="END" style={{ fontWeight: '600', ...style }} />
  );
}

function Details({ snapshot, colors }: SectionProps) {
  const { suggestion, details, isRtl } = snapshot;
  const hasClock = Boolean(snapshot.countdown ?? snapshot.pausedClock);
  if (hasClock) return <Label text={details} fontSize={15} color={colors.secondary} />;
  return (
    <Row isRtl={isRtl} style={{ flexGap: 6 }}>
      {suggestion && (
        <FlexWidget
          style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: colors.energy }}
        />
      )}
      {suggestion && <Label text={suggestion.energyLabel} fontSize={12} color={colors.energy} />}
      <Label text={details} fontSize={12} fontWeight="400" color={colors.secondary} />
    </Row>
  );
}

function Buttons({ snapshot: { action, suggestion, isRtl }, colors }: SectionProps) {
  return (
    <Row isRtl={isRtl} style={{ width: 'match_parent', flexGap: 8 }}>
      <Row
        isRtl={isRtl}
        clickAction="OPEN_URI"
        clickActionData={{ uri: createAppUrl(action.path) }}
        accessibilityLabel={action.label}
        style={{ ...BUTTON_STYLE, flex: 1, backgroundColor: colors.fill }}
      >
        <Label text={action.label} fontSize={15} fontWeight="700" color={colors.onFill} />
      </Row>
      {suggestion && (
        <Row
          isRtl={isRtl}
          clickAction={START_CLICK_ACTION}
          clickActionData={suggestion.request}
          accessibilityLabel={suggestion.quickStartLabel}
          style={{ ...BUTTON_STYLE, flexGap: 6, backgroundColor: colors.tint }}
        >
          <SvgWidget svg={createPlayIcon(colors.accent)} style={{ width: 13, height: 13 }} />
          <Label text={suggestion.presetLabel} fontSize={13} color={colors.accent} />
        </Row>
      )}
    </Row>
  );
}

interface AndroidWidgetLayoutProps {
  snapshot: WidgetSnapshot;
  mode: ColorMode;
  heightDp: number;
}

export function AndroidWidgetLayout({ snapshot, mode, heightDp }: AndroidWidgetLayoutProps) {
  const { heading, title, details, suggestion, isRtl } = snapshot;
  const colors = snapshot.colors[mode];
  const isCompact = heightDp < HEADING_MIN_HEIGHT_DP;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[heading, title, suggestion?.energyLabel, details]
        .filter(Boolean)
        .join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 16,
        paddingVertical: isCompact ? 8 : 16,
        borderRadius: 22,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget
        style={{
          flex: 1,
          width: 'match_parent',
          flexGap: 4,
          alignItems: isRtl ? 'flex-end' : 'flex-start',
        }}
      >
        {!isCompact && (
          <Row isRtl={isRtl} style={{ flexGap: 6 }}>
            <SvgWidget svg={createRingIcon(colors.accent)} style={{ width: 14, height: 14 }} />
            <Label text={heading} fontSize={12} color={colors.accent} />
          </Row>
        )}
        <TextWidget
          text={title}
          maxLines={heightDp >= TWO_LINE_TITLE_MIN_HEIGHT_DP ? 2 : 1}
          truncate="END"
          style={{
            fontSize: 17,
            fontWeight: '700',
            color: colors.primary,
            textAlign: isRtl ? 'right' : 'left',
          }}
        />
        <Details snapshot={snapshot} colors={colors} />
      </FlexWidget>
      <Buttons snapshot={snapshot} colors={colors} />
    </FlexWidget>
  );
}
