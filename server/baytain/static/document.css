@font-face {
  font-family: 'Outfit';
  font-weight: 400;
  font-display: swap;
  src: url('Outfit-Regular.ttf');
}
@font-face {
  font-family: 'Outfit';
  font-weight: 700;
  font-display: swap;
  src: url('Outfit-Bold.ttf');
}
@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 400;
  font-display: swap;
  src: url('NotoSansArabic-Regular.ttf');
}
@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 700;
  font-display: swap;
  src: url('NotoSansArabic-Bold.ttf');
}
@font-face {
  font-family: 'Noto Nastaliq Urdu';
  font-weight: 400;
  font-display: swap;
  src: url('NotoNastaliqUrdu-Regular.ttf');
}
@font-face {
  font-family: 'Noto Nastaliq Urdu';
  font-weight: 700;
  font-display: swap;
  src: url('NotoNastaliqUrdu-Bold.ttf');
}
@font-face {
  font-family: 'Yeseva One';
  font-display: swap;
  src: url('YesevaOne-Regular.ttf');
}

:root {
  --primary: #d20236;
  --primary-dark: #6c011c;
  --primary-tint: #fdf2f5;
  --primary-tint-border: #f0d0d8;
  --border: #f0f0f0;
}

body {
  margin: 0;
  color: #333;
  font: 1.0625rem/1.6 Outfit, sans-serif;
  overflow-wrap: anywhere;
}
:lang(ar) {
  font-family: Outfit, 'Noto Sans Arabic', sans-serif;
  line-height: 1.9;
}
:lang(ur) {
  font-family: Outfit, 'Noto Nastaliq Urdu', serif;
  line-height: 2.4;
}
p,
ul {
  margin: 8px 0 0;
}
h1 {
  margin: 36px 0 0;
  font-size: clamp(1.9rem, 5vw, 2.75rem);
  line-height: 1.2;
}
h2 {
  margin: 0;
  color: #111;
  font-size: 1.25rem;
  line-height: 1.35;
}
a {
  color: inherit;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
ul {
  padding-inline-start: 20px;
}
li + li {
  margin-top: 8px;
}
li::marker {
  color: var(--primary);
}

.container {
  position: relative;
  max-width: 1000px;
  margin-inline: auto;
  padding-inline: 20px;
}
.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 40px 64px;
  padding-block: 36px 56px;
}

header {
  position: relative;
  padding-block: 16px 44px;
  color: white;
  background: linear-gradient(135deg, var(--primary-dark), var(--primary));
}
header::before {
  content: '';
  position: absolute;
  inset: 0;
  background: url('lattice-tile.png') 0 0 / 64px;
  opacity: 0.09;
}
header p {
  max-width: 620px;
  font-size: 1.125rem;
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 1.5rem/44px 'Yeseva One', serif;
}
.languages {
  display: flex;
  border-radius: 22px;
  background: rgb(0 0 0 / 20%);
}
/* System fonts, so that three words do not download three typefaces. */
.languages a {
  padding-inline: 14px;
  border-radius: 22px;
  font: 0.875rem/44px Outfit, system-ui, sans-serif;
}
.languages [aria-current='true'] {
  color: var(--primary);
  background: white;
  font-weight: 700;
}

main {
  flex: 999 1 480px;
}
main section + section {
  margin-top: 28px;
  padding-top: 28px;
  border-top: 1px solid var(--border);
}

aside {
  display: grid;
  flex: 1 1 280px;
  gap: 16px;
}
aside > * {
  padding: 20px 20px 10px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
aside h2 {
  font-size: 1.0625rem;
}
aside nav a {
  display: block;
  padding-block: 10px;
}
aside nav a + a {
  border-top: 1px solid var(--border);
}
.contact {
  border-color: var(--primary-tint-border);
  background: var(--primary-tint);
}
.contact a {
  display: inline-block;
  color: var(--primary);
  font-weight: 700;
  line-height: 44px;
}

footer {
  padding: 24px 20px 32px;
  color: #666;
  background: #f7f7f7;
  font-size: 0.9375rem;
  text-align: center;
}
