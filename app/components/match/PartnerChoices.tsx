import { LIMITS, type Profile } from '@astro/contract';
import type { ReactElement } from 'react';
import { Avatar, Icon, Row, tick } from '@/components/ui';
import { useI18n } from '@/i18n';
import { size } from '@/theme';

interface PartnerChoicesProps {
  candidates: Profile[];
  chosen: string[];
  onChange: (partnerIds: string[]) => void;
}

/** A row to tick for each person who can be compared, until the most are ticked. */
export function PartnerChoices({ candidates, chosen, onChange }: PartnerChoicesProps): ReactElement[] {
  const { t } = useI18n();
  return candidates.map(({ id, name, relation }) => {
    const ticked = chosen.includes(id);
    return (
      <Row
        key={id}
        role="checkbox"
        aria-checked={ticked}
        leading={<Avatar name={name} size={size.disc} ringed={ticked} />}
        title={name}
        subtitle={t(`profile.relations.${relation}`)}
        trailing={<Icon name={ticked ? 'check-circle' : 'circle'} tone={ticked ? 'gold' : 'muted'} />}
        disabled={!ticked && chosen.length >= LIMITS.partners}
        onPress={() => {
          tick();
          onChange(ticked ? chosen.filter((other) => other !== id) : [...chosen, id]);
        }}
      />
    );
  });
}
