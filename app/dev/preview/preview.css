@font-face {
  font-family: Literata-Regular;
  src: url(/fonts/Literata-Regular.ttf);
}
@font-face {
  font-family: Literata-SemiBold;
  src: url(/fonts/Literata-SemiBold.ttf);
}
@font-face {
  font-family: Literata-Bold;
  src: url(/fonts/Literata-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
* {
  scrollbar-width: none;
}
#app {
  display: flex;
  overflow: hidden;
}

/* A phone neither selects text on a drag nor outlines a focused field. */
body:not(.wide) {
  user-select: none;
}
body:not(.wide) :focus {
  outline: none;
}

.wide {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dfe8e2;
  color: #0f172a;
  font: 13px/1.45 Literata-Regular;
}
.wide iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #0f172a;
  border-radius: 26px;
  background: #f7faf8;
  box-shadow: 0 12px 40px rgb(15 23 42 / 18%);
}

#panel {
  width: 340px;
  max-height: min(844px, 100vh - 24px);
  overflow-y: auto;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
  margin-bottom: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #fff;
}
#panel h2 {
  width: 100%;
  margin: 0;
  font: 15px Literata-Bold;
}
#panel p {
  width: 100%;
  margin: 0;
  color: #5b6778;
}
#panel label {
  display: flex;
  width: 100%;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#panel :is(a, button) {
  padding: 6px 12px;
  border: 0;
  border-radius: 99px;
  background: #e3f8ea;
  color: #047857;
  font: 13px Literata-SemiBold;
  text-decoration: none;
  cursor: pointer;
}
#panel :is(input, select) {
  max-width: 170px;
  padding: 4px 8px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  accent-color: #047857;
}
