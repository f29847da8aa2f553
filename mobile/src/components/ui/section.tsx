import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface SectionProps {
  title: string;
  subtitle?: string;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
  children?: ReactNode;
}

export function Section({ title, subtitle, action, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        </Column>
        {action && (
          <View style={styles.action}>
            <Button variant="link" isCompact {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  // Keeps the full touch target without making the heading taller.
  action: { marginVertical: -spacing.md },
});
