import { skipToken } from '@reduxjs/toolkit/query/react';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { isResponseError, translateServerError } from '../../api/errors';
import {
  replaceLookupResult,
  useFindAccountQuery,
} from '../../api/staffAccountsApi';
import introImage from '../../assets/images/illustrations/empty-discover.webp';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import TabHeader from '../../components/TabHeader';
import TextField from '../../components/TextField';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import {
  getDeviceCountry,
  isNationalPhoneNumber,
  type Identifier,
} from '../../utils/identifiers';
import CallingCodePicker from '../auth/CallingCodePicker';
import QueryView from '../shared/QueryView';
import AccountLookupResult from './AccountLookupResult';
import StaffSkeleton from './StaffSkeleton';

export default function AccountsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [input, setInput] = useState(() => ({
    phoneOrEmail: '',
    country: getDeviceCountry(),
  }));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const needsCountry = isNationalPhoneNumber(input.phoneOrEmail);
  const identifier = needsCountry
    ? input
    : { phoneOrEmail: input.phoneOrEmail };
  const query = useFindAccountQuery(isSubmitted ? identifier : skipToken);
  const fieldError = isResponseError(query.error)
    ? query.error.validationErrors[0]
    : undefined;
  useScreenCaptureProtection();

  /** An edit clears the result, so that the account on screen is always the one in the field. */
  function editInput(changes: Partial<Identifier>) {
    setInput({ ...input, ...changes });
    setIsSubmitted(false);
  }

  function submitSearch() {
    Keyboard.dismiss();
    if (isSubmitted) {
      query.refetch();
    }
    setIsSubmitted(true);
  }

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.accounts')} />}
      gutter="none"
    >
      <View style={styles.searchRow}>
        <TextField
          label={t('staff.accounts.label')}
          isLabelHidden
          placeholder={t('staff.accounts.label')}
          value={input.phoneOrEmail}
          error={fieldError && translateServerError(fieldError)}
          leading={
            needsCountry && (
              <CallingCodePicker
                value={input.country}
                onChange={country => editInput({ country })}
              />
            )
          }
          isLeftToRight
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="search"
          onChangeText={phoneOrEmail => editInput({ phoneOrEmail })}
          onSubmitEditing={submitSearch}
          style={styles.field}
        />
        <IconButton
          icon={Search}
          label={t('common.search')}
          variant="primary"
          size={48}
          onPress={submitSearch}
        />
      </View>
      {isSubmitted && !fieldError ? (
        <QueryView query={query} skeleton={<StaffSkeleton layout="details" />}>
          {({ account }) => (
            <AccountLookupResult
              account={account}
              onChanged={changedAccount =>
                dispatch(replaceLookupResult(identifier, changedAccount))
              }
              onOutdated={query.refetch}
            />
          )}
        </QueryView>
      ) : (
        <StatusView
          illustration={introImage}
          title={t('staff.accounts.introTitle')}
          message={t('staff.accounts.introMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  field: { flex: 1 },
});
