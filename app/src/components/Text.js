import { Platform } from 'react-native';
import styled from 'styled-components/native';

// A browser draws the scripts that Montserrat lacks in another font, which must be told to be bold. A phone takes the weight from the file.
const BOLD_FALLBACK = Platform.OS === 'web' ? 'font-weight: 700;' : '';

// Smaller text is the app's own line, such as "name · date", which a right-to-left name must not turn round.
const BODY_SIZE = 16;

/** How far text may grow in the parts that never scroll away, so that large text leaves room for the content between them. */
export const PINNED_SCALE = 1.3;

/** A text style whose `tone` names a colour of the theme. A name in a right-to-left script lines up with the rest of its card. */
function textStyle(font, size, lineHeight, defaultTone = 'text') {
  return styled.Text.withConfig({ shouldForwardProp: (prop) => prop !== 'tone' && prop !== 'centred' })`
    font-family: ${({ theme }) => theme.fonts[font]};
    font-size: ${size}px;
    line-height: ${lineHeight}px;
    color: ${({ theme, tone = defaultTone }) => theme.colors[tone]};
    text-align: ${({ centred }) => (centred ? 'center' : 'left')};
    ${size < BODY_SIZE ? 'writing-direction: ltr;' : ''}
    ${['bold', 'heavy'].includes(font) ? BOLD_FALLBACK : ''}
  `;
}

export const Title = textStyle('heavy', 25, 31);
export const Heading = textStyle('bold', 18, 24);
export const Strong = textStyle('bold', 16, 22);
export const Body = textStyle('regular', BODY_SIZE, 23);
export const Label = textStyle('bold', 14, 20);
export const Subline = textStyle('regular', 14, 20, 'primary');
export const Caption = textStyle('regular', 13, 18, 'quiet');
export const Byline = textStyle('italic', 13, 18, 'primary');
