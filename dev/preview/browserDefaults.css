/* A phone draws no outline around a focused text field. */
input[class]:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* Text takes a phone's flexbox defaults, and a multiline field grows with its text. */
:where([dir='auto']) {
  min-width: 0;
  flex-shrink: 0;
}

textarea {
  field-sizing: content;
}

/* A phone shortens a placeholder that does not fit. */
input:placeholder-shown {
  text-overflow: ellipsis;
}
