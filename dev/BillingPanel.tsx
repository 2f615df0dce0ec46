import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Chip, Row, Text, Touchable } from '../src/components';
import { darkPalette } from '../src/constants/palettes';
import { type FakeBilling, STORE_BEHAVIORS } from './standIns/FakeBilling';

const STATES = ['trial', 'active', 'expired'] as const;

/** A handle on the right edge that opens the controls of the fake Billing. */
export function BillingPanel({ billing }: { billing: FakeBilling }) {
  const [isOpen, setIsOpen] = useState(false);
  const [behavior, setBehavior] = useState(billing.behavior);
  if (!isOpen) {
    return (
      <Touchable
        accessibilityLabel="Billing fake"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <Card style={styles.panel}>
      <Text variant="overline" tone="secondary">
        Set the entitlement
      </Text>
      <Row gap="sm" isWrapping>
        {STATES.map((state) => (
          <Chip
            key={state}
            label={state}
            onPress={() => void billing.setState(state)}
          />
        ))}
      </Row>
      <Text variant="overline" tone="secondary">
        Make the store
      </Text>
      <Row gap="sm" isWrapping>
        {STORE_BEHAVIORS.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === behavior}
            onPress={() => {
              billing.setBehavior(option);
              setBehavior(option);
            }}
          />
        ))}
      </Row>
      <Button isCompact label="Hide panel" onPress={() => setIsOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 8,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: darkPalette.warning,
  },
  panel: { position: 'absolute', top: '20%', left: 16, right: 16 },
});
