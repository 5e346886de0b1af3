import {memo} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import typography from '../themes/typography.json';

// Written out in full, as Tailwind finds class names by searching the source.
const SIZES = {
  hero: 'text-hero font-medium',
  title: 'text-title font-semibold',
  figure: 'text-figure font-medium',
  header: 'text-header font-medium',
  heading: 'text-heading font-medium',
  body: 'text-body',
  caption: 'text-caption',
  small: 'text-small',
  tab: 'text-tab',
};
const TONES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onGradient: 'text-onGradient',
  good: 'text-good',
  warning: 'text-warning',
  bad: 'text-bad',
};
const TABULAR = {fontVariant: ['tabular-nums' as const]};

export type Tone = keyof typeof TONES;

interface Props extends Omit<TextProps, 'style'> {
  size?: keyof typeof SIZES;
  tone?: Tone;
  strong?: boolean;
}

function styledText({
  size = 'body',
  tone = 'text',
  strong,
  className = '',
  ...rest
}: Props) {
  const weight = SIZES[size].includes('font-')
    ? ''
    : strong
      ? 'font-medium'
      : 'font-regular';
  return (
    <NativeText
      className={`${SIZES[size]} ${weight} ${TONES[tone]} max-w-full shrink ${className}`}
      style={size === 'hero' || size === 'figure' ? TABULAR : undefined}
      maxFontSizeMultiplier={typography.sizes[size].maxScale}
      {...rest}
    />
  );
}

// Memoised, as most texts stay the same when their card renders again.
export const Text = memo(styledText);

export const Caption = memo((props: Props) =>
  styledText({size: 'caption', tone: 'muted', ...props}),
);

export const Heading = memo((props: Props) =>
  styledText({size: 'heading', role: 'heading', ...props}),
);
