@page {
  size: A4;
  margin: 15mm 15mm 17mm;

  @bottom-center {
    content: counter(page) " / " counter(pages);
    font: 8pt sans-serif;
    color: #475569;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  color: #0f172a;
  /* A Latin font comes first: Japanese fonts lack the Vietnamese letters. */
  font-family: "Helvetica Neue", Roboto, "Noto Sans", "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
  font-size: 9.5pt;
  line-height: 1.5;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

/* These scripts stack marks above and below the line. */
:lang(my),
:lang(km) {
  line-height: 1.9;
}

/* Without the padding, Chromium clips the right border of a table. */
.page {
  padding: 0 0.5mm;
}

.page + .page {
  break-before: page;
}

h1 {
  margin: 0 0 4mm;
  font-size: 16pt;
  text-align: center;
}

h2 {
  margin: 5mm 0 1.5mm;
  font-size: 10.5pt;
  break-after: avoid;
}

p {
  margin: 0 0 2mm;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

th,
td {
  padding: 1mm 2mm;
  border: 0.2mm solid #64748b;
  text-align: left;
  vertical-align: top;
}

th {
  background: #f1f5f9;
  font-weight: 600;
}

.user-text {
  white-space: pre-wrap;
  line-height: 1.75;
}

.secondary {
  color: #475569;
  font-size: 8.5pt;
}

.unbroken {
  break-inside: avoid;
}

@media screen {
  body {
    background: #e2e8f0;
  }

  .page {
    width: 210mm;
    min-height: 297mm;
    margin: 0 auto 4mm;
    padding: 15mm;
    background: #fff;
    /* Fits the sheet into a frame that ignores the viewport tag. */
    zoom: min(1, 100vw / 210mm);
  }
}
