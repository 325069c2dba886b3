import type { AlbumSummary } from '@cratefold/contracts';
import { Button, EmptyState, optionsFrom, Segments, Stack } from '@cratefold/ui';
import { useRef, useState, type ReactElement } from 'react';
import type Swiper from 'react-native-deck-swiper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BackScreen } from '@/components/BackScreen';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { Pending } from '@/components/remote/Pending';
import type { ScreenProps } from '@/navigation/routes';

import { Deck } from '../components/Deck';
import { RatingPad } from '../components/RatingPad';
import { SessionNotices } from '../components/SessionNotices';
import { useQuickRatings } from '../hooks/useQuickRatings';
import { useStack } from '../hooks/useStack';

const SOURCES = optionsFrom({ queue: 'My queue', popular: 'Popular' });

/** A second tap this soon is a double tap, and not a verdict on the next card. */
const DOUBLE_TAP_MS = 500;

export function SpeedrateScreen({ route, navigation }: ScreenProps<'Speedrate'>): ReactElement {
  const [source, setSource] = useState(route.params.source);
  const [passed, setPassed] = useState<ReadonlySet<string>>(new Set());
  const [ratings, rate] = useQuickRatings();
  const stack = useStack(source, passed);
  const deck = useRef<Swiper<AlbumSummary>>(null);
  const lastTap = useRef(0);
  const top = stack.data?.[0];
  const ratedCount = ratings.filter(({ state }) => state !== 'failed').length;

  function decide(rating: number | null): void {
    if (!top || Date.now() - lastTap.current < DOUBLE_TAP_MS) return;
    lastTap.current = Date.now();
    if (rating === null) return deck.current?.swipeLeft();
    rate(top.id, rating);
    deck.current?.swipeRight();
  }

  return (
    <BackScreen title={`Speedrate · ${ratedCount} rated`}>
      <Segments options={SOURCES} value={source} onChange={setSource} />
      <SessionNotices ratings={ratings} onRetry={rate} />
      {!stack.data && <Pending on={stack} />}
      {stack.data && !top && (
        <EmptyState
          icon="checkmark-done"
          title="That’s the whole stack"
          message="Nothing is left here to rate."
          action={
            source === 'queue'
              ? { label: 'Rate popular albums', onPress: () => setSource('popular') }
              : { label: 'Done', onPress: () => navigation.goBack() }
          }
        />
      )}
      {stack.data && top && (
        <>
          <Deck
            ref={deck}
            albums={stack.data}
            onGone={(albumId) => setPassed((all) => new Set(all).add(albumId))}
          />
          <SafeAreaView edges={['bottom']}>
            <Stack inset gap="xs">
              <RatingPad onRate={decide} />
              <Button
                tone="ghost"
                icon="play-skip-forward"
                label="Skip"
                onPress={() => decide(null)}
              />
            </Stack>
          </SafeAreaView>
        </>
      )}
      <LeaveGuard hasUnsaved={ratings.some(({ state }) => state !== 'saved')} />
    </BackScreen>
  );
}
