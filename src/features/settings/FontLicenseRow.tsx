import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';

import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useIsRtl } from '@/shared/hooks/useIsRtl';

import { OPEN_FONT_LICENSE_NAME, OPEN_FONT_LICENSE_TEXT, type FontNotice } from './fontLicenses';

/** Opens the notice of one font. The legal text is English and left-aligned in every language. */
export function FontLicenseRow({ name, notice }: FontNotice) {
  const [isOpen, setIsOpen] = useState(false);
  const align = useIsRtl() ? 'end' : 'start';
  return (
    <>
      <ListRow
        icon={Type}
        label={name}
        hint={OPEN_FONT_LICENSE_NAME}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          {[notice, ...OPEN_FONT_LICENSE_TEXT.split('\n\n')].map((paragraph) => (
            <AppText
              key={paragraph}
              variant="footnote"
              color="secondary"
              align={align}
              accessibilityLanguage="en"
              className="mt-3"
            >
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}
