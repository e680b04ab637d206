import type { ReactElement } from 'react';
import { Choices, Labelled } from '@/components/ui';
import { useProfiles } from '@/hooks';

interface ProfileChoicesProps {
  label: string;
  value: string | undefined;
  onChange: (profileId: string) => void;
}

/** One of the account's profiles. */
export function ProfileChoices({ label, ...choice }: ProfileChoicesProps): ReactElement {
  const options = useProfiles().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Labelled label={label}>
      <Choices label={label} options={options} {...choice} />
    </Labelled>
  );
}
