import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Divider from './Divider';
import SectionHeading from './SectionHeading';

type Props = PropsWithChildren<{
  title?: string;
  footnote?: string;
  role?: 'radiogroup';
}>;

/** Draws a divider between its direct children. */
export default function SettingsGroup({
  title,
  footnote,
  role,
  children,
}: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} style={styles.caption} /> : null}
      <Card isPadded={false} role={role} aria-label={role && title}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="secondary" color="textMuted" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
