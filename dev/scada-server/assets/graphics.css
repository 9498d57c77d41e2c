svg {
  display: block;
}
