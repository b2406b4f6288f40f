import {StyleSheet} from 'react-native';
import {ListCard} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Skeleton} from '../../components/Skeleton';
import {radius} from '../../theme/tokens';

const BUBBLE_HEIGHTS = [44, 92, 44, 68];

export function ConversationListSkeleton() {
  return (
    <ListCard>
      {Array.from({length: 3}, (_, index) => (
        <Row key={index} gap={12} style={styles.row}>
          <Skeleton width={52} height={52} borderRadius={radius.pill} />
          <Column fill gap={10}>
            <Skeleton width="55%" />
            <Skeleton width="85%" height={14} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

export function ThreadSkeleton() {
  return BUBBLE_HEIGHTS.map((height, index) => (
    <Column key={index} align={index % 2 ? 'flex-start' : 'flex-end'}>
      <Skeleton width="68%" height={height} borderRadius={radius.card} />
    </Column>
  ));
}

const styles = StyleSheet.create({row: {paddingVertical: 12}});
