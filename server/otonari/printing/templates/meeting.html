{% extends "statutory.html" %}
{% from "macros.html" import render_identity_rows, render_masthead, render_report_rows, render_text %}

{% macro render_interview(kind, interview) %}
<table>
  <colgroup><col style="width: 18%"><col><col style="width: 18%"><col style="width: 26%"></colgroup>
  {% if kind == "supervisor" %}
  <tr>
    <th>監督者</th><td>{{ interview.supervisor_name }}</td>
    <th>役職・所属部署</th><td>{{ [interview.supervisor_title, interview.supervisor_department] | select | join("・") }}</td>
  </tr>
  {% endif %}
  <tr>
    <th>面談日</th><td>{{ interview.held_on | date }}</td>
    <th>方法</th><td>{{ t("interviewFormats." ~ interview.format) }}</td>
  </tr>
  <tr>
    <th>面談実施者</th>
    <td>{{ interview.interviewer_name | display_name }}（{{ t("interviewerRoles." ~ interview.interviewer_role) }}）</td>
    <th>使用言語・通訳</th>
    <td>{{ interview.language | language }}・{{ interview.interpreter_name or "通訳なし" }}</td>
  </tr>
  {% if interview.recording_location %}
  <tr><th>録画の保管場所</th><td colspan="3">{{ interview.recording_location }}</td></tr>
  {% endif %}
</table>
<h2>3　面談結果</h2>
<table class="items">
  <colgroup><col style="width: 9%"><col style="width: 5%"><col><col style="width: 12%"></colgroup>
  <thead><tr><th>区分</th><th colspan="2">確認した事項</th><th class="centered">問題の有無</th></tr></thead>
  {% for group, items in items_by_group.items() %}
  {% for item in items %}
  {% set answer = interview.answers[item] %}
  <tr class="unbroken{% if answer.has_problem %} problem{% endif %}">
    <th>{{ t("interviewGroups." ~ group) }}</th>
    <td class="centered">{{ item_numbers[item] }}</td>
    <td>{{ t(kind ~ "Questions." ~ item) }}</td>
    <td class="centered">{{ "問題あり" if answer.has_problem else "問題なし" }}</td>
  </tr>
  {% if answer.details %}
  <tr><th class="secondary">内容</th><td colspan="3">{{ render_text(answer.details) }}</td></tr>
  {% endif %}
  {% endfor %}
  {% endfor %}
</table>
{% endmacro %}

{% block title %}定期面談報告書{% endblock %}
{% block content %}
{% for kind, form_number, audience, interview in [
  ("worker", "5-5", "1号特定技能外国人用", meeting.worker_interview),
  ("supervisor", "5-6", "監督者用", meeting.supervisor_interview),
] %}
<section class="page">
  {{ render_masthead(staff, form_number) }}
  <h1>定期面談報告書（{{ audience }}）</h1>
  {% if meeting.status == "voided" %}
  <p class="stamp user-text">この記録は取り消されています。理由：{{ meeting.correction_reason }}</p>
  {% endif %}
  <h2>1　対象の特定技能外国人（{{ identity.worker.case_number }}）</h2>
  <table>{{ render_identity_rows(identity) }}</table>
  <h2>2　面談の実施状況</h2>
  {% if interview %}
  {{ render_interview(kind, interview) }}
  {% else %}
  <p>{{ meeting.held_at | date }}　記録者：{{ meeting.recorded_by_name | display_name }}</p>
  <h2>3　面談結果</h2>
  <p class="stamp">この面談の18項目は記録されていません。</p>
  {% endif %}
  <h2>4　基準不適合等の有無と対応</h2>
  <table>
    <colgroup><col style="width: 27%"><col></colgroup>
    <tr>
      <th>基準不適合等の有無</th>
      <td>{% if report and report.is_breach %}<b>あり</b>{% elif meeting.issues_found and not report %}確認中{% else %}なし{% endif %}</td>
    </tr>
    {% if report %}{{ render_report_rows(report) }}{% endif %}
    <tr><th>その他特記事項</th><td>{{ render_text(meeting.summary) }}</td></tr>
    {% if meeting.correction_reason and meeting.status != "voided" %}
    <tr><th>訂正の理由</th><td>{{ render_text(meeting.correction_reason) }}</td></tr>
    {% endif %}
  </table>
</section>
{% endfor %}
{% endblock %}
