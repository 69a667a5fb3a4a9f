{% extends "a4.html" %}
{% block style %}
.masthead { display: flex; justify-content: space-between; gap: 8mm; margin-bottom: 3mm; }
.problem { font-weight: 700; }
.stamp { padding: 2mm; border: 0.6mm solid #991b1b; color: #991b1b; font-weight: 700; }
.translation { display: block; font-size: 9pt; font-weight: 400; }
h1 .translation { font-size: 11pt; }
.spaced { margin-top: 3mm; }
.centered { text-align: center; }
.items td, .items th { padding-block: 0.6mm; font-size: 9pt; }
.signature { display: block; height: 24mm; }
.signature path { fill: none; stroke: #0f172a; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round; }
{% endblock %}
