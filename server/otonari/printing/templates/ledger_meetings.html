{% from "macros.html" import render_report_rows, render_text %}
{% for meeting in meetings %}
<table class="spaced">
  <colgroup><col style="width: 27%"><col></colgroup>
  <thead>
    <tr><th colspan="2">{{ meeting.held_at | date }}　記録者：{{ meeting.recorded_by_name | display_name }}</th></tr>
  </thead>
  {% if meeting.status == "voided" %}
  <tr><th>取消済み</th><td>{{ render_text(meeting.correction_reason) }}</td></tr>
  {% else %}
  {% for label, interview in [("本人との面談", meeting.worker_interview), ("監督者との面談", meeting.supervisor_interview)] %}
  <tr>
    <th>{{ label }}</th>
    <td>
      {% if interview %}
      <div class="secondary">
        {{ interview.held_on | date }}・{{ t("interviewFormats." ~ interview.format) }}・{{ interview.language | language }}
        実施者：{{ interview.interviewer_name | display_name }}
        {% if interview.interpreter_name %}通訳：{{ interview.interpreter_name }}{% endif %}
        {% if interview.supervisor_name %}監督者：{{ interview.supervisor_name }}{% endif %}
      </div>
      {% set answers = interview.answers %}
      {% for item, number in item_numbers.items() if answers[item]["has_problem"] or answers[item]["details"] %}
      <b>{{ number }}　{{ t("interviewItems." ~ item) }}：{{ "問題あり" if answers[item]["has_problem"] else "問題なし" }}</b>
      <div class="user-text">{{ answers[item]["details"] }}</div>
      {% else %}
      全18項目 問題なし
      {% endfor %}
      {% else %}
      未記録
      {% endif %}
    </td>
  </tr>
  {% endfor %}
  {% if meeting.summary %}<tr><th>概要</th><td>{{ render_text(meeting.summary) }}</td></tr>{% endif %}
  {% if meeting.correction_reason %}<tr><th>訂正の理由</th><td>{{ render_text(meeting.correction_reason) }}</td></tr>{% endif %}
  {% for report in reports if report.meeting_id == meeting.id %}
  <tr><th>基準不適合等の有無</th><td>{{ "あり" if report.is_breach else "なし" }}</td></tr>
  {{ render_report_rows(report) }}
  {% else %}
  {% if meeting.issues_found %}<tr><th>基準不適合等の有無</th><td>確認中</td></tr>{% endif %}
  {% endfor %}
  {% endif %}
</table>
{% else %}
<p>記録はありません。</p>
{% endfor %}
