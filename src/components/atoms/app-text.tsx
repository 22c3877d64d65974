import {
  Children,
  isValidElement,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Text, type TextProps } from 'react-native';

import { hasDevanagari } from '@/locales/scripts';
import type { ColorName } from '@/styles/theme';
import { FontScaleContext, useTheme } from '@/styles/theme-context';
import { getBaselineShiftEm, TEXT_VARIANTS, type TextVariant } from '@/styles/typography';

export const MAX_TEXT_SCALE = 2;
/** For a button's label, and for a message that must leave its buttons on screen. */
export const MAX_BUTTON_TEXT_SCALE = 1.6;
/** Text of this size or more is already large, and at MAX_TEXT_SCALE one word overflows a phone. */
const HEADLINE_FONT_SIZE = 26;
const MAX_HEADLINE_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the value of FontScaleContext, for text in a fixed space. */
  maxScale?: number;
}

function hasDevanagariChild(children: ReactNode): boolean {
  return Children.toArray(children).some((child) =>
    isValidElement<PropsWithChildren>(child)
      ? hasDevanagariChild(child.props.children)
      : typeof child === 'string' && hasDevanagari(child),
  );
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scaleLimit =
    maxScale ?? (fontSize >= HEADLINE_FONT_SIZE ? MAX_HEADLINE_SCALE : MAX_TEXT_SCALE);
  const scale = Math.min(useContext(FontScaleContext), scaleLimit);
  // Sans Devanagari looks smaller than Latin at the same size.
  const sizeIncrement =
    fontFamily.startsWith('sans') && hasDevanagariChild(textProps.children) ? 1 : 0;
  const scaledFontSize = (fontSize + sizeIncrement) * scale;

  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        {
          fontFamily,
          fontSize: scaledFontSize,
          lineHeight: (lineHeight + 2 * sizeIncrement) * scale,
          color: colors[color],
          textAlign: align,
          transform: [{ translateY: getBaselineShiftEm(fontFamily) * scaledFontSize }],
        },
        style,
      ]}
    />
  );
}

/** Colours part of an AppText. */
export function TextSpan({ color, children }: { color: ColorName; children: ReactNode }) {
  return <Text style={{ color: useTheme().colors[color] }}>{children}</Text>;
}
