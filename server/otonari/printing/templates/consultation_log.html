{% extends "statutory.html" %}
{% from "macros.html" import render_consultation_result, render_identity_rows, render_masthead, render_text %}

{% block title %}相談記録書{% endblock %}
{% block content %}
<section class="page">
  {{ render_masthead(staff, "5-4") }}
  <h1>相談記録書</h1>
  <p>対象期間：{{ period.date_from | date }}〜{{ period.date_to | date }}</p>
  <p class="secondary">出力した職員が閲覧できる相談のみを掲載しています。</p>
  {% for consultation in consultations %}
  <h2>{{ loop.index }}　相談受理日：{{ consultation.received_at | date }}</h2>
  <table class="unbroken">
    {{ render_identity_rows(identities[consultation.worker_id]) }}
    <tr>
      <th>相談内容</th>
      <td colspan="3">
        <b>{{ t("consultationTopics." ~ consultation.topic) }}</b>
        {{ render_text(describe_matter(consultation, "ja")) }}
      </td>
    </tr>
    <tr><th>対応結果</th><td colspan="3">{{ render_consultation_result(consultation) }}</td></tr>
    <tr><th>対応者</th><td colspan="3">{{ consultation.handled_by_name | display_name }}</td></tr>
  </table>
  {% else %}
  <p>この期間に掲載する相談はありません。</p>
  {% endfor %}
</section>
{% endblock %}
