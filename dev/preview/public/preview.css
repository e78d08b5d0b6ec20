body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 48px;
  margin: 0;
  padding: 24px;
  background: #e5e1da;
  color: #23272f;
  font: 15px/1.45 'Figtree-Regular';
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 68px);
  border: 10px solid #23272f;
  border-radius: 36px;
  background: #f8f7f4;
}
aside {
  width: 300px;
}
h1,
h2 {
  font: 24px 'Fraunces-SemiBold';
}
h2 {
  font-size: 18px;
}
form,
label {
  display: grid;
  gap: 4px;
}
form {
  gap: 12px;
}
select,
button {
  padding: 8px 12px;
  border: 1px solid #8e8b85;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
ul {
  display: grid;
  gap: 8px;
  max-height: 260px;
  padding: 0;
  overflow: auto;
  list-style: none;
}
ul:empty::before {
  content: 'Shared text, notifications and the widget appear here.';
}
li {
  padding: 8px 12px;
  border-radius: 10px;
  background: #fff;
  white-space: pre-wrap;
}

@media (max-width: 500px) {
  body {
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
