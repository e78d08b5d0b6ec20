@font-face { font-family: Fraunces; font-weight: 600; src: url("{{ 'Fraunces-SemiBold.ttf' | encode_font }}"); }
@font-face { font-family: Figtree; font-weight: 400; src: url("{{ 'Figtree-Regular.ttf' | encode_font }}"); }
@font-face { font-family: Figtree; font-weight: 600; src: url("{{ 'Figtree-SemiBold.ttf' | encode_font }}"); }

:root {
  --text: #23272f;
  --text-muted: #5f636b;
  --border: #e4e0d9;
  --accent: #be4e1c;
  --primary: #0a6fad;
  background: #f8f7f4;
  color: var(--text);
  font: 17px/1.55 Figtree, system-ui, sans-serif;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

* { box-sizing: border-box; margin: 0; }
body { max-width: 46rem; margin: 0 auto; padding: 0 1.25rem 5rem; overflow-wrap: anywhere; }
h1, h2, h3, time b, .cover-brand { font-family: Fraunces, Georgia, serif; font-weight: 600; }
small { color: var(--text-muted); font: 400 0.88rem Figtree, system-ui, sans-serif; }

.cover { padding: 5rem 0 2rem; color: var(--text-muted); text-align: center; }
.cover h1 { margin: 0.25rem 0 0.5rem; color: var(--text); font-size: clamp(2.5rem, 14vw, 4.75rem); line-height: 1.1; }
.cover svg { display: block; width: 100%; max-width: 27rem; margin: 2.5rem auto; }
.cover-label { color: var(--accent); font-size: 0.85rem; font-weight: 600; letter-spacing: 0.16em; text-transform: uppercase; }
.cover-brand { margin-top: 0.75rem; color: var(--text); }

h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 1rem;
  margin-top: 3.5rem;
  padding-bottom: 0.4rem;
  border-bottom: 4px solid #e2b67f;
  font-size: 1.9rem;
  break-after: avoid;
}

.entry { position: relative; padding: 0 0 1.25rem 4rem; break-inside: avoid; }
.new-day { min-height: 4.75rem; padding-top: 1.25rem; border-top: 1px solid var(--border); }
h2 + .new-day { border-top: 0; }
time { position: absolute; left: 0; color: var(--text-muted); font-size: 0.8rem; line-height: 1.2; }
time b { font-size: 1rem; line-height: 1.55; }
.new-day time b { display: block; color: var(--accent); font-size: 1.5rem; line-height: 1.1; }
img { display: block; max-width: 100%; max-height: 26rem; margin-bottom: 0.85rem; border-radius: 0.9rem; }
.text { white-space: pre-wrap; }
.byline { display: flex; flex-wrap: wrap; align-items: center; gap: 0.3rem 0.7rem; margin-top: 0.45rem; color: var(--text-muted); font-size: 0.85rem; }
.reflection { padding: 1rem 1.25rem; border-radius: 0.9rem; background: #e7e5f7; }
.reflection h3 { margin-bottom: 0.2rem; color: #55529e; font-size: 1.1rem; }

.activity { padding: 0.15rem 0.7rem; border-radius: 1rem; font-size: 0.78rem; font-weight: 600; }
.practical { background: #fbe2d2; color: #a2451b; }
.language { background: #d6efe9; color: #136a5f; }
.math { background: #daecf8; color: #0a629a; }
.sensorial { background: #fbe3e7; color: #a23a56; }
.nature { background: #e2efd6; color: #38682f; }
.art { background: #e7e5f7; color: #55529e; }
.other { background: #faefc9; color: #7a5a00; }

.charts { display: grid; grid-template-columns: repeat(auto-fill, minmax(15rem, 1fr)); gap: 2rem; margin: 1.75rem 0; }
figcaption { margin-bottom: 0.5rem; font-weight: 600; }
.charts text { fill: var(--text-muted); font-size: 11px; }
.charts .grid { stroke: var(--border); }
.charts polygon { fill: #daecf8; opacity: 0.7; }
.charts polyline { fill: none; stroke: var(--primary); stroke-width: 2; stroke-linejoin: round; }
.charts circle { fill: #fff; stroke: var(--primary); stroke-width: 2; }
table { width: 100%; margin-bottom: 1rem; border-collapse: collapse; overflow-wrap: normal; }
th, td { padding: 0.6rem 0.5rem 0.6rem 0; border-bottom: 1px solid var(--border); text-align: left; vertical-align: top; }
th { color: var(--text-muted); font-size: 0.85rem; font-weight: 600; }
tr { break-inside: avoid; }
td small { display: block; }

@page {
  margin: 20mm 22mm;
  @bottom-center { color: #5f636b; content: counter(page); font: 9pt Figtree, sans-serif; }
}

@page :first {
  @bottom-center { content: none; }
}

@media print {
  :root { background: none; font-size: 11pt; }
  body { max-width: none; padding: 0; }
  img { max-height: 80mm; }
  .cover { padding-top: 24mm; break-after: page; }
  .growth { break-before: page; }
  h2:first-child { margin-top: 0; }
}
