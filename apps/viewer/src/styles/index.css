@import './tokens.css';
@import './layout.css';
@import './panel.css';
@import './stage.css';
