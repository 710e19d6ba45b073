import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoAddress } from '../api';
import { IconButton, Row, Text } from '../components/ui';
import { MARGIN, useColours } from '../theme';

const HEADER = 56;

export function PhotosScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // A link can carry only text, and must not choose what is fetched.
  const { urls, index } = Array.isArray(route.params?.urls) ? route.params : { urls: [], index: 0 };
  const [current, setCurrent] = useState(index);
  const caption = (i) => t('kit.photoOf', { number: i + 1, total: urls.length });

  return (
    <View style={{ flex: 1, paddingTop: top, backgroundColor: useColours().shade }}>
      <StatusBar style="light" />
      <Row style={{ height: HEADER, paddingLeft: MARGIN, paddingRight: 6 }}>
        <Text tone="onShade" role="heading" fill>
          {urls.length > 0 ? caption(current) : t('kit.photos')}
        </Text>
        <IconButton icon="close" tone="onShade" label={t('kit.close')} onPress={navigation.goBack} />
      </Row>
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        data={urls.filter((url) => url.startsWith('/'))}
        initialScrollIndex={index}
        getItemLayout={(_, i) => ({ length: width, offset: width * i, index: i })}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index: i }) => (
          <Image
            source={photoAddress(item, 'large')}
            accessible
            accessibilityLabel={caption(i)}
            contentFit="contain"
            style={{ width, height: height - top - bottom - HEADER * 2 }}
          />
        )}
      />
    </View>
  );
}
