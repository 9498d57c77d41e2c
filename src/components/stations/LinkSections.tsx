import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Spinner } from '@/components/ui/Spinner';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useFormFactor } from '@/hooks/useFormFactor';
import { groupLinks } from '@/station/groupLinks';
import type { ScanState } from '@/station/stationScanner';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { LinkRow } from './LinkRow';
import { type LinkHandlers, NearbyLinkCard } from './NearbyLinkCard';

/** Two columns on a tablet. A third would leave no room for a badge beside the name. */
function CardGrid({ children }: PropsWithChildren): ReactNode {
  const { isTablet } = useFormFactor();

  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: isTablet ? '50%' : '100%' }]}>{child}</View>
      ))}
    </View>
  );
}

type LinkSectionsProps = LinkHandlers & { links: DeviceLink[]; scanState: ScanState };

export function LinkSections({ links, scanState, ...handlers }: LinkSectionsProps): ReactNode {
  const { problem, isSearching, stations } = scanState;
  const { isTablet } = useFormFactor();
  const { t } = useLocale();
  const { nearbyLinks, otherLinks } = groupLinks(links, stations);
  const hasNearbyLinks = nearbyLinks.length > 0;
  const isRangeKnown = hasNearbyLinks || (!problem && !isSearching);
  const emptyState = isSearching ? 'searching' : 'noneInRange';
  const otherRows = otherLinks.map((link) => (
    <LinkRow key={link.id} link={link} isOutOfRange={isRangeKnown} onPress={() => handlers.onShowDetails(link)} />
  ));

  return (
    <>
      {!problem && <SectionTitle title={t('stations.sections.nearby')} />}
      {!problem && !hasNearbyLinks && (
        <Card>
          <ListRow
            title={t(`stations.${emptyState}.title`)}
            subtitle={t(`stations.${emptyState}.message`)}
            leading={<Tile icon={BluetoothSearching} tone="accent" />}
            trailing={isSearching && <Spinner />}
          />
        </Card>
      )}
      {hasNearbyLinks && (
        <CardGrid>
          {nearbyLinks.map((nearbyLink) => (
            <NearbyLinkCard key={nearbyLink.link.id} {...nearbyLink} {...handlers} />
          ))}
        </CardGrid>
      )}
      {otherRows.length > 0 && (
        <>
          <SectionTitle title={t(isRangeKnown ? 'stations.sections.notInRange' : 'stations.sections.linked')} />
          {isTablet ? (
            <CardGrid>
              {otherRows.map((row) => (
                <Card key={row.key}>{row}</Card>
              ))}
            </CardGrid>
          ) : (
            <Card>{otherRows}</Card>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
