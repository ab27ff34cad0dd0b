import {
  mdiBusStop,
  mdiCityVariantOutline,
  mdiClose,
  mdiHistory,
  mdiHomeGroup,
  mdiMailboxOutline,
  mdiMapMarkerOutline,
  mdiMapSearchOutline,
  mdiRoadVariant,
  mdiTrain,
} from '@mdi/js';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';

import {
  MAX_SEARCH_LENGTH,
  whyNotFound,
  type PlaceKind,
  type PlaceMatch,
  type PlaceSearch,
} from '@/lib/domain/places/place';
import type { SavedPlace } from '@/lib/domain/places/saved-place';
import { searchSaved } from '@/lib/domain/places/saved-search';
import { joinFacts } from '@/lib/format/journey';
import { t as translate } from '@/lib/i18n';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../controls/ListRow';
import { TextField } from '../controls/TextField';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { LoadingState } from '../feedback/LoadingState';
import { Text } from '../ui/Text';
import { labelIcon } from './label-icon';
import { useTypedAhead } from './use-typed-ahead';

interface Props {
  search: PlaceSearch;
  onPick: (place: PlaceMatch) => void;
  saved?: { places: readonly SavedPlace[]; onPick: (place: SavedPlace) => void };
  recent?: { places: readonly PlaceMatch[]; onForget: () => void };
  /** Rows to offer before anything is typed, and when nothing is found. */
  children?: ReactNode;
}

const ICONS: Record<PlaceKind, string> = {
  town: mdiCityVariantOutline,
  suburb: mdiHomeGroup,
  station: mdiTrain,
  landmark: mdiMapMarkerOutline,
  postcode: mdiMailboxOutline,
  stop: mdiBusStop,
  street: mdiRoadVariant,
};

function detailOf({ name, kind, locality, area }: PlaceMatch): string {
  const where = area?.name ?? translate('plan.outside');
  const adds = locality && !name.includes(locality) && !where.includes(locality);
  const what = (kind === 'stop' || kind === 'street') && translate(`plan.places.kinds.${kind}`);
  return joinFacts(what, adds ? `${locality}, ${where}` : where);
}

/** A search field and its matches: saved places first, and recent ones before anything is typed. */
export function PlacePicker({ search, onPick, saved, recent, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, status, matches, error } = search;
  const field = useRef<TextInput>(null);
  const idle = status === 'idle';
  const { listed, best } = searchSaved(saved?.places ?? [], text, status === 'done' ? matches : null);
  const savedShown = idle ? (saved?.places ?? []) : listed;
  const count = savedShown.length + matches.length;
  const isFruitless = status === 'done' && count === 0 && !error;
  const reason = whyNotFound(text, search.kinds);

  // The return key takes the best match, waiting for it if the fingers were quicker than the server.
  const submitted = useRef<string | null>(null);
  function pickBest(): void {
    if (!best) submitted.current = status === 'loading' ? text : null;
    else if ('label' in best) saved?.onPick(best);
    else onPick(best);
  }
  const onReply = useEffectEvent(() => {
    const awaited = submitted.current === text;
    submitted.current = null;
    if (awaited) pickBest();
  });
  useEffect(() => (status === 'done' ? onReply() : undefined), [status]);

  useTypedAhead(field, (typed) => {
    search.setText(typed.text);
    if (typed.entered) submitted.current = typed.text;
  });

  const row = (place: PlaceMatch, icon: string): ReactElement => (
    <ListRow
      key={`${place.name} ${place.lat} ${place.lon}`}
      icon={icon}
      title={place.name}
      detail={detailOf(place)}
      onPress={() => onPick(place)}
    />
  );
  const clear = (): void => {
    search.setText('');
    field.current?.focus();
  };

  return (
    <>
      <TextField
        ref={field}
        label={t('plan.places.label')}
        placeholder={t('plan.places.placeholder')}
        value={text}
        onChangeText={search.setText}
        onSubmitEditing={pickBest}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={Platform.OS !== 'web'}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        trailing={text ? <IconButton icon={mdiClose} size={20} label={t('plan.places.clear')} onPress={clear} /> : null}
      />
      {error && <Banner tone="warning" message={error} action={{ label: t('common.retry'), onPress: search.retry }} />}
      <View>
        {(idle || isFruitless) && children}
        {savedShown.map((place) => (
          <ListRow
            key={place.id}
            icon={labelIcon(place.label)}
            title={place.label}
            detail={joinFacts(place.name, place.area?.name ?? t('plan.outside'))}
            onPress={() => saved?.onPick(place)}
          />
        ))}
        {matches.map((place) => row(place, ICONS[place.kind]))}
      </View>
      {idle && recent && recent.places.length > 0 && (
        <View>
          <View style={styles.heading}>
            <Text variant="label" bold heading tone="muted">
              {t('plan.places.recent')}
            </Text>
            <Button
              kind="quiet"
              label={t('plan.places.forget')}
              spokenLabel={t('plan.places.spokenForget')}
              onPress={recent.onForget}
            />
          </View>
          {recent.places.map((place) => row(place, mdiHistory))}
        </View>
      )}
      {status === 'loading' && count === 0 && <LoadingState label={t('plan.places.searching')} />}
      {isFruitless && (
        <EmptyState
          icon={mdiMapSearchOutline}
          title={t(`plan.places.${reason}.title`)}
          message={t(`plan.places.${reason}.help`)}
        />
      )}
      <Text variant="caption" tone="muted" role="status" aria-live="polite" style={styles.count}>
        {status === 'done' && count > 0 ? t('plan.places.found', { count }) : ''}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  count: { paddingBottom: space.sm },
});
