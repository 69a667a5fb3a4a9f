{% extends "statutory.html" %}
{% from "macros.html" import render_duration, render_masthead %}
{% set worker_language = identity.worker.user.language %}

{% macro render_bilingual(key) %}
{{ t(key) }}
{% if translate(key, worker_language) != t(key) %}
<span class="translation" lang="{{ worker_language }}">{{ translate(key, worker_language) }}</span>
{% endif %}
{% endmacro %}

{% block title %}{{ t("briefingDocument.titles." ~ briefing.kind) }}{% endblock %}
{% block content %}
<section class="page">
  {{ render_masthead(staff, {"guidance": "5-9", "orientation": "5-8"}[briefing.kind]) }}
  <h1>{{ render_bilingual("briefingDocument.titles." ~ briefing.kind) }}</h1>
  <table class="items">
    <colgroup><col style="width: 5%"><col><col style="width: 18%"></colgroup>
    <thead>
      <tr>
        <th colspan="2">{{ render_bilingual("briefingDocument.topics") }}</th>
        <th class="centered">{{ render_bilingual("briefingDocument.explained") }}</th>
      </tr>
    </thead>
    {% for topic in topics %}
    <tr class="unbroken">
      <td class="centered">{{ loop.index }}</td>
      <td>{{ render_bilingual("briefingTopics." ~ briefing.kind ~ "." ~ topic) }}</td>
      <td class="centered">{{ "✓" if topic in briefing.topics else "—" }}</td>
    </tr>
    {% endfor %}
  </table>
  <table class="items spaced">
    <colgroup><col style="width: 20%"><col><col style="width: 20%"><col style="width: 26%"></colgroup>
    <tr>
      <th>{{ render_bilingual("briefingDocument.sittings") }}</th>
      <td>
        {% for sitting in briefing.sittings %}
        <div>{{ sitting.date | date }} {{ sitting.start }}〜{{ sitting.end }}</div>
        {% endfor %}
        <div>合計 {{ render_duration(briefing.total_minutes) }}</div>
      </td>
      <th>{{ render_bilingual("briefingDocument.language") }}</th>
      <td>{{ briefing.language | language }}・{{ briefing.interpreter_name or "通訳なし" }}</td>
    </tr>
    <tr>
      <th>{{ render_bilingual("briefingDocument.organisation") }}</th><td>{{ staff.org_name }}</td>
      <th>{{ render_bilingual("briefingDocument.explainer") }}</th><td>{{ briefing.explainer_name | display_name }}</td>
    </tr>
  </table>
  <div class="unbroken spaced">
    <p>{{ render_bilingual("briefingDeclarations.understood") }}</p>
    {# An unsigned sheet carries the declaration, because it is printed to be signed. #}
    {% if briefing.kind == "guidance" and (briefing.no_deposit_declared or not briefing.signed_on) %}
    <p>{{ render_bilingual("briefingDeclarations.noDeposit") }}</p>
    {% endif %}
    <table class="items">
      <colgroup><col style="width: 20%"><col><col style="width: 20%"><col style="width: 26%"></colgroup>
      <tr>
        <th rowspan="2">{{ render_bilingual("briefingDocument.signature") }}</th>
        <td rowspan="2">
          {% if briefing.signature_method == "paper" %}
          書面に署名済み（写しを別途保管）
          {% else %}
          <svg class="signature" viewBox="{{ signature_view_box }}"><path d="{{ briefing.signature_path }}"/></svg>
          {% endif %}
        </td>
        <th>{{ render_bilingual("briefingDocument.name") }}</th><td>{{ identity.name | display_name }}</td>
      </tr>
      <tr><th>{{ render_bilingual("briefingDocument.signedOn") }}</th><td>{{ briefing.signed_on | date }}</td></tr>
    </table>
    {% if briefing.signature_method == "on_screen" %}
    <div class="secondary">画面上で署名（使用したアカウント：{{ briefing.signature_recorded_by_name | display_name }}）</div>
    {% endif %}
    {% if briefing.access_reset_at %}
    <div class="secondary">この署名より前の{{ briefing.access_reset_at | date_time }}に、本人の招待コードが再発行されています。</div>
    {% endif %}
  </div>
</section>
{% endblock %}
