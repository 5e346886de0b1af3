import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from './Card';
import {Icon, IconBadge, type Glyph} from './Icon';
import {Heading, Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** One line of information or warning, inside a card. */
export function Note({
  text,
  warning = false,
}: {
  text: string;
  warning?: boolean;
}) {
  useAnnouncement(warning && text);
  return (
    <View
      role={warning ? 'alert' : undefined}
      className="flex-row items-start gap-2">
      <Icon
        glyph={warning ? CircleAlert : Info}
        tone={warning ? 'warning' : 'accent'}
        size={18}
      />
      <Text size="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface MessageProps {
  glyph: Glyph;
  title: string;
  text?: string;
}

/** An empty or failed state. Its children are what to do next. */
export function Message({
  glyph,
  title,
  text,
  children,
}: PropsWithChildren<MessageProps>) {
  return (
    <Card>
      <View className="items-center gap-2 py-2">
        <IconBadge glyph={glyph} />
        <Heading className="text-center">{title}</Heading>
        {text ? (
          <Text tone="muted" className="text-center">
            {text}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
