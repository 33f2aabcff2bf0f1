import {
  type Address,
  ADDRESS_QUERY_MAX_LENGTH,
  ADDRESS_QUERY_MIN_LENGTH,
} from '@balise/contract/travel';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { Busy } from '@/components/common/busy';
import { Callout } from '@/components/common/callout';
import { LinkRow } from '@/components/common/link-row';
import { RowList } from '@/components/common/row-list';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/hooks/use-app';
import { useDebounced } from '@/hooks/use-debounced';
import { useSpoken } from '@/hooks/use-spoken';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

const TYPING_PAUSE_MS = 250;

interface AddressSearchProps {
  onChoose: (address: Address) => void;
}

/** Offers candidates and picks none: a wrong guess would give a wrong route. */
export function AddressSearch({ onChoose }: AddressSearchProps) {
  const { backend } = useApp().services;
  const online = useStored('device', (device) => device.online);
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const enabled = online && query.length >= ADDRESS_QUERY_MIN_LENGTH;
  const search = useQuery({
    queryKey: ['addresses', query],
    queryFn: () => backend.findAddresses(query),
    enabled,
    placeholderData: keepPreviousData,
  });
  const candidates = enabled ? search.data : undefined;
  useSpoken(candidates?.length ? t('directions.candidates') : null);

  return (
    <>
      <TextField
        label={t('directions.address')}
        hint={t('directions.addressHint')}
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={ADDRESS_QUERY_MAX_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {search.isLoading ? <Busy label={t('directions.searching')} /> : null}
      {search.isError || !online ? <Callout>{t('directions.searchFailed')}</Callout> : null}
      {candidates?.length === 0 ? <Callout kind="info">{t('directions.noAddress')}</Callout> : null}
      {candidates?.length ? (
        <RowList>
          {candidates.map((address) => (
            <LinkRow
              key={address.label}
              icon={MapPin}
              label={address.label}
              onPress={() => onChoose(address)}
            />
          ))}
        </RowList>
      ) : null}
    </>
  );
}
