import { transitAt, type Instant, type Transit } from '@astro/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { PlanetRow } from '@/components/astro/PlanetRow';
import { Badge, Card, Section, Text } from '@/components/ui';
import { useI18n } from '@/i18n';

/** The time, to within a minute: a planet can change sign while the screen is open. */
function useMinute(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const update = (): void => setNow(Date.now());
    const timer = setInterval(update, 60_000);
    const foreground = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
  return now;
}

interface TransitsProps {
  transits: Transit[];
  /** False for a stored outlook of an earlier day, whose changes of sign are not today's. */
  current: boolean;
}

export function Transits({ transits, current }: TransitsProps): ReactElement {
  const { t, names, format } = useI18n();
  const now = useMinute();
  return (
    <Section title={t('today.transits')} lead={current ? t('today.transitsLead') : undefined}>
      <Card variant="list">
        {transits
          .map((transit) => transitAt(transit, now))
          .map(({ change, movesOn, note, ...position }) => (
            <PlanetRow
              key={position.planet}
              testID="transit"
              position={position}
              facts={[t('today.movesOn', { date: format.date(movesOn) })]}
            >
              <Text variant="small">{note}</Text>
              {change && current && (
                <Badge
                  icon="clock"
                  label={t(now < Date.parse(change.at) ? 'today.willEnter' : 'today.entered', {
                    sign: names.signs[change.after.sign],
                    time: format.timeOf(change.at),
                  })}
                />
              )}
            </PlanetRow>
          ))}
      </Card>
    </Section>
  );
}
