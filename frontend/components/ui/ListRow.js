import { View } from 'react-native';

import styles from '@/styles/components/ui/ListRow.styles';

import AppPressable from './AppPressable';
import AppText from './AppText';
import Avatar from './Avatar';
import Card from './Card';
import CheckMark from './CheckMark';
import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';

/** `action` is rendered beside the row's press area, so that controls are never nested. */
export default function ListRow({
  title,
  subtitle,
  icon,
  avatarName,
  tone,
  tags,
  meta,
  trailing,
  action,
  selected,
  checked,
  style,
  ...contentProps
}) {
  const Content = contentProps.onPress ? AppPressable : View;

  return (
    <Card selected={selected || checked} style={[styles.card, style]}>
      <Content aria-checked={checked} style={styles.content} {...contentProps}>
        {icon && <IconTile icon={icon} tone={tone} />}
        {Boolean(avatarName) && <Avatar name={avatarName} tone={tone} />}
        <Column fill gap="xxs">
          <Row gap="sm">
            <Column fill gap="xxs">
              <AppText variant="bodyStrong" numberOfLines={2}>
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="secondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </Column>
            {Boolean(meta || trailing) && (
              <Column gap="xs" align="flex-end">
                {Boolean(meta) && <AppText variant="secondary">{meta}</AppText>}
                {trailing}
              </Column>
            )}
          </Row>
          {Boolean(tags) && (
            <Row wrap gap="xs" style={styles.tags}>
              {tags}
            </Row>
          )}
        </Column>
        {checked !== undefined && <CheckMark checked={checked} />}
      </Content>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}
