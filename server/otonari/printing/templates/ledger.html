{% extends "statutory.html" %}
{% from "macros.html" import render_consultation_result, render_duration, render_identity_rows, render_masthead, render_text %}

{# The caller renders the three cells of one record. #}
{% macro render_table(records, headings) %}
{% if records %}
<table>
  <colgroup><col style="width: 18%"><col><col style="width: 26%"></colgroup>
  <thead><tr>{% for heading in headings %}<th>{{ heading }}</th>{% endfor %}</tr></thead>
  {% for record in records %}<tr>{{ caller(record) }}</tr>{% endfor %}
</table>
{% else %}
<p>記録はありません。</p>
{% endif %}
{% endmacro %}

{% block title %}支援実施記録簿{% endblock %}
{% block content %}
{% set worker = identity.worker %}
<section class="page">
  {{ render_masthead(staff) }}
  <h1>支援実施記録簿</h1>
  <p>対象期間：{{ period.date_from | date }}〜{{ period.date_to | date }}　管理番号：{{ worker.case_number }}</p>
  <table>
    {{ render_identity_rows(identity) }}
    <tr><th>支援担当者</th><td>{{ worker.assigned_staff_name | display_name }}</td><th>在留期限</th><td>{{ identity.card_expiry_date | date }}</td></tr>
    <tr><th>入国・就労開始</th><td>{{ worker.arrival_date | date }}</td><th>支援終了日</th><td>{{ worker.support_ended_on | date }}</td></tr>
  </table>

  <h2>1　支援の実施状況</h2>
  {% call(task) render_table(tasks, ["実施日", "支援の内容", "状況・担当者"]) %}
  <td>{{ task.effective_at | date }}</td>
  <td>
    <b>{{ task.title or t("taskTemplates." ~ task.category ~ "." ~ task.template_key ~ ".title") }}</b>
    <span class="secondary">{{ [t("dutyNames." ~ task.category), task.place] | select | join("・") }}</span>
    {{ render_text(task.outcome) }}
    {% if task.security_gate_confirmed %}<div>保安検査場への入場を確認</div>{% endif %}
    {% for briefing in briefings if briefing.task_id == task.id %}
    <div>{{ render_duration(briefing.total_minutes) }}・{{ briefing.language | language }}・{{ (briefing.signed_on | date) ~ " 署名" if briefing.signed_on else "未署名" }}</div>
    {% endfor %}
  </td>
  <td>
    {{ {"planned": "予定", "confirmed": "予定（本人確認済み）", "done": "実施済み", "cancelled": "中止"}[task.status] }}
    <span class="secondary">{{ (task.closed_by_name if task.closed_by_id else task.assignee_name) | display_name }}</span>
  </td>
  {% endcall %}

  <h2>2　以前に実施した支援・対象外の支援（期間を問わず）</h2>
  {% call(override) render_table(duty_overrides, ["実施日", "支援の内容", "状況"]) %}
  <td>{{ override.completed_on | date }}</td>
  <td><b>{{ t("dutyNames." ~ override.category) }}</b>{{ render_text(override.reason) }}</td>
  <td>{{ {"completed_earlier": "実施済み", "not_applicable": "対象外"}[override.kind] }}</td>
  {% endcall %}

  <h2>3　定期面談</h2>
  {% include "ledger_meetings.html" %}

  <h2>4　相談・苦情への対応（出力した職員が閲覧できるもの）</h2>
  {% call(consultation) render_table(consultations, ["受理日", "相談内容と対応結果", "対応者"]) %}
  <td>{{ consultation.received_at | date }}</td>
  <td>
    <b>{{ t("consultationTopics." ~ consultation.topic) }}</b>{{ render_text(describe_matter(consultation, "ja")) }}
    <div><b>対応結果</b></div>{{ render_consultation_result(consultation) }}
  </td>
  <td>{{ consultation.handled_by_name | display_name }}</td>
  {% endcall %}

  <h2>5　住居と生活に必要な契約（出力日現在）</h2>
  {% call(housing) render_table(housing_records, ["入居日", "住居", "契約"]) %}
  <td>{{ housing.moved_in_on | date }}</td>
  <td>
    <b>{{ {"company": "社宅", "rented_guarantor": "賃貸（連帯保証）", "other": "その他"}.get(housing.type) }}</b>
    {{ render_text(housing.address) }}
    {% for pattern, value in [
      ("居室 {:g}㎡", housing.living_area_m2),
      ("寝室 {:g}㎡", housing.bedroom_area_m2),
      ("入居者 {}人", housing.occupant_count),
      ("家賃等 月{:,}円", housing.monthly_rent_yen),
      ("本人負担 月{:,}円", housing.monthly_charge_yen),
    ] if value is not none %}{{ pattern.format(value) }}{{ "" if loop.last else "、" }}{% endfor %}
  </td>
  <td>
    {% for label, is_done in [("銀行口座", housing.bank_done), ("携帯電話", housing.phone_done), ("電気・ガス・水道", housing.utilities_done)] %}
    <div>{{ label }}：{{ "済" if is_done else "未了" }}</div>
    {% endfor %}
  </td>
  {% endcall %}

  <h2>6　日本語レッスンへの出席</h2>
  {% call(lesson) render_table(lessons, ["実施日", "レッスン", "講師"]) %}
  <td>{{ lesson.starts_at | date }}</td>
  <td>{{ lesson.title or "日本語会話レッスン" }}（{{ lesson.duration_min }}分）</td>
  <td>{{ lesson.teacher_name | display_name }}</td>
  {% endcall %}

  <h2>7　地域サポーターの訪問・同行（義務的支援とは別の任意の支援）</h2>
  {% call(visit_log) render_table(visit_logs, ["実施日", "内容", "サポーター"]) %}
  <td>{{ visit_log.date | date }}</td>
  <td>{{ render_text(visit_log.note) }}</td>
  <td>{{ visit_log.supporter_name | display_name }}</td>
  {% endcall %}

  <h2>8　転職支援</h2>
  {% call(case) render_table(job_change_cases, ["開始日", "支援の内容", "状況"]) %}
  <td>{{ case.created_at | date }}</td>
  <td>
    <b>{{ {
      "downsizing": "人員整理",
      "closure": "事業所の閉鎖",
      "bankruptcy": "倒産",
      "contract_not_renewed": "雇止め",
      "other_employer_side": "その他の会社都合",
    }[case.reason] }}</b>
    {{ render_text(case.reason_details) }}
    <div>求職活動のための有給休暇：{{ case.leave_days_granted }}日　推薦状：{{ "作成済み" if case.reference_letter_html else "未作成" }}</div>
    {% if case.candidates %}<div>紹介先：{{ case.candidates | join("、", attribute="employer") }}</div>{% endif %}
  </td>
  <td>{{ {"open": "支援中", "placed": "転職先決定", "closed": "終了"}[case.status] }} {{ case.closed_at | date }}</td>
  {% endcall %}

  <h2>9　届出・手続</h2>
  {% call(deadline) render_table(deadlines, ["期限", "届出・手続", "完了日"]) %}
  <td>{{ deadline.due_on | date }}</td>
  <td>{{ t("deadlineKinds." ~ deadline.kind) }}{{ render_text(deadline.note) }}</td>
  <td>{{ deadline.closed_on | date or "未了" }}</td>
  {% endcall %}
</section>
{% endblock %}
