import { memo, useId } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  Rect,
} from 'react-native-svg';

export const GuideAvatar = memo(function GuideAvatar({
  size,
}: {
  size: number;
}) {
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx="48" cy="48" r="48" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width="96" height="96" fill="#CFDFFC" />
        <Path d="M14 100c0-18 14-27 34-27s34 9 34 27Z" fill="#0A285A" />
        <Path d="M36 73l12 14 12-14Z" fill="#F9C74F" />
        <Circle cx="29" cy="54" r="8" fill="#E8EAEF" />
        <Circle cx="67" cy="54" r="8" fill="#E8EAEF" />
        <Ellipse cx="48" cy="54" rx="18" ry="20" fill="#EDBE96" />
        <Circle cx="36.5" cy="61" r="3.5" fill="#E59A7C" opacity=".6" />
        <Circle cx="59.5" cy="61" r="3.5" fill="#E59A7C" opacity=".6" />
        <G fill="none" stroke="#0A285A" strokeWidth="1.6" strokeLinecap="round">
          <Circle cx="40.5" cy="53" r="5.6" />
          <Circle cx="55.5" cy="53" r="5.6" />
          <Path d="M46 53h4M38.2 53.600q2.3-2.4 4.6 0M53.2 53.600q2.3-2.4 4.6 0" />
        </G>
        <Path
          d="M43 64q5 4.5 10 0"
          fill="none"
          stroke="#8D5524"
          strokeWidth="1.9"
          strokeLinecap="round"
        />
        <Ellipse cx="48" cy="38" rx="35" ry="7.5" fill="#ECB212" />
        <Path
          d="M29 37c0-14 7-21 19-21s19 7 19 21c-10 4-28 4-38 0Z"
          fill="#F9C74F"
        />
        <Path
          d="M29.4 31.500c11 4 26 4 37.2 0l.4 5.500c-10 4-28 4-38 0Z"
          fill="#4F7F5A"
        />
      </G>
    </Svg>
  );
});
