import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { Icon, type IconName } from './Icon';
import { shortName } from './shortName';
import { layout, text } from './textStyles';

interface SectionProps {
  title: string;
  detail?: string;
  /** A control at the band's end. */
  children?: ReactNode;
}

export function SectionBand({ title, detail, children }: SectionProps): ReactNode {
  return (
    <View style={[styles.band, styles.section]}>
      <View style={styles.words}>
        <Text role="heading" style={text.strong}>
          {title}
        </Text>
        {detail && <Text style={text.detail}>{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

/** Keeps the head short, so that the rows get the screen. */
const LONGEST_HEAD_TITLE = 40;

interface HeadProps extends SectionProps {
  icon: IconName;
  status?: ReactNode;
}

/** Names the thing that a screen is about. */
export function HeadBand({ icon, title, detail, status, children }: HeadProps): ReactNode {
  return (
    <View style={[styles.band, styles.head]}>
      <View style={styles.circle}>
        <Icon name={icon} />
      </View>
      <View style={layout.fill}>
        <Text role="heading" style={[text.title, styles.name]}>
          {shortName(title, LONGEST_HEAD_TITLE)}
        </Text>
        <View style={styles.statusLine}>
          <Text style={[text.detail, layout.shrink]}>{detail}</Text>
          {status}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.side,
    paddingRight: space.medium,
    backgroundColor: colors.band,
  },
  section: { minHeight: 40 },
  words: { flex: 1, paddingVertical: space.tight, paddingRight: space.small },
  head: { paddingVertical: space.small, gap: space.medium },
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { fontSize: 18 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
});
