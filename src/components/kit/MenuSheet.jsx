import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { Fragment } from 'react';
import { View } from 'react-native';
import Divider from './Divider';
import Icon from './Icon';
import Row from './Row';
import Sheet from './Sheet';
import Text from './Text';

/** Each item is a Row's props with `label` for its title. Items with `chosen` form a choice. */
export default function MenuSheet({ message, items, onClose, ...sheet }) {
  return (
    <Sheet onClose={onClose} {...sheet}>
      {message ? <Text tone="muted">{message}</Text> : null}
      <View>
        {items.filter(Boolean).map(({ label, chosen, onPress, ...row }, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Row
              title={label}
              aria-label={label}
              {...(chosen !== undefined && { role: 'radio', 'aria-checked': chosen })}
              trailing={Boolean(chosen) && <Icon icon={Tick02Icon} tone="accent" />}
              onPress={() => {
                onClose();
                onPress();
              }}
              {...row}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
