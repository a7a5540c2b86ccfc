// On the web a covered screen loses its layout. Its lists would then measure every row as empty, and
// mount them all. On a phone it keeps its layout, as it does with this rule.
const style = document.createElement('style');
style.textContent =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';
document.head.append(style);

export * from '@react-navigation/native-stack';
