import {
  Chat,
  defaultTheme,
  type ChatProps,
  type MessageType,
} from '@flyerhq/react-native-chat-ui';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type ViewProps } from 'react-native';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';
import { RefusalActions } from './RefusalActions';
import type { Timeline, TimelineRow } from './timeline';
import { TimelineMarkers } from './TimelineMarkers';
import { useChatRole } from './useChatRole';

const THEME = { ...defaultTheme, colors: { ...defaultTheme.colors, background: 'transparent' } };

// Without `createdAt`, chat-ui adds no date headers, which would follow the phone's time zone.
function toChatMessage(row: TimelineRow): MessageType.Custom {
  return {
    type: 'custom',
    id: `${row.senderRole}:${row.clientId}`,
    author: { id: row.senderRole },
    metadata: { row },
  };
}

function getRow({ metadata }: Pick<MessageType.Any, 'metadata'>): TimelineRow {
  return metadata?.row;
}

function renderBubble({ message }: { message: MessageType.Any }) {
  return <MessageBubble row={getRow(message)} />;
}

/** Adds what must stay outside chat-ui's narrow, pressable bubble: markers and buttons. */
function MessageCell({ item, style, onLayout, children }: ViewProps & { item: object }) {
  const { markers, clientId, refusalCode } = getRow(item);
  return (
    <View style={style} onLayout={onLayout}>
      <View>
        <TimelineMarkers markers={markers} />
        {children}
        {refusalCode && <RefusalActions clientId={clientId} refusalCode={refusalCode} />}
      </View>
    </View>
  );
}

const LIST_PROPS: ChatProps['flatListProps'] = {
  testID: 'message-list',
  CellRendererComponent: MessageCell,
  ListEmptyComponent: null,
  contentContainerStyle: { flexGrow: 1, paddingVertical: 8 },
  initialNumToRender: 16,
  windowSize: 9,
  scrollEventThrottle: 50,
  keyboardShouldPersistTaps: 'handled',
  // A new message does not move the older ones that the user is reading.
  maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 80 },
};

interface MessageListProps {
  timeline: Timeline;
  /** Appears above the oldest message. */
  top: ReactElement;
  /** Appears below the newest message. */
  bottom: ReactNode;
  /** Stays below the list. */
  panel: ReactNode;
  onNearTop(): void;
}

export function MessageList({ timeline, top, bottom, panel, onNearTop }: MessageListProps) {
  const role = useChatRole();
  const user = useMemo(() => ({ id: role }), [role]);
  const messages = useMemo(() => timeline.rows.map(toChatMessage), [timeline]);
  const [selectedMessage, setSelectedMessage] = useState<MessageType.Any>();

  // chat-ui's onEndReached does not run when a fast scroll arrives exactly at the end.
  function handleScroll({
    contentSize,
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (remainingHeight < layoutMeasurement.height) onNearTop();
  }

  return (
    <>
      <Chat
        theme={THEME}
        user={user}
        messages={messages}
        renderBubble={renderBubble}
        customBottomComponent={() => panel}
        // chat-ui requires this for its own input, which `customBottomComponent` replaces.
        onSendPress={() => {}}
        onMessageLongPress={setSelectedMessage}
        flatListProps={{
          ...LIST_PROPS,
          onScroll: ({ nativeEvent }) => handleScroll(nativeEvent),
          // The list is inverted, so its footer is at the top.
          ListFooterComponent: top,
          ListHeaderComponent: (
            <View>
              <TimelineMarkers markers={timeline.trailingMarkers} />
              {bottom}
            </View>
          ),
          ListHeaderComponentStyle: {},
        }}
      />
      {selectedMessage && (
        <MessageSheet
          body={getRow(selectedMessage).body}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
    </>
  );
}
