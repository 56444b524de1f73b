import type { Panel, ResetLink } from './usePanel';

/** The Auth emulator's link has no page of its own: it takes the new password in its address. */
function ResetForm({ email, oobLink }: ResetLink) {
  const { origin, pathname, searchParams } = new URL(oobLink);
  return (
    <form className="line" action={origin + pathname} target="_blank">
      {[...searchParams].map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      <label>
        {email} <input name="newPassword" placeholder="New password" required />
      </label>
      <button>Open the link</button>
    </form>
  );
}

export function Outboxes({ panel: { mail, sms, resets } }: { panel: Panel }) {
  return (
    <>
      <section>
        <h2>Text messages</h2>
        {sms.map(({ to, text, sentAt }) => (
          <div key={sentAt}>
            {text} <small>{to}</small>
          </div>
        ))}
        {sms.length === 0 && <p>Verify a phone number in Settings, and its code arrives here.</p>}
      </section>
      <section>
        <h2>Password reset links</h2>
        {resets.map(reset => (
          <ResetForm key={reset.oobLink} {...reset} />
        ))}
        {resets.length === 0 && <p>Use “Forgot password”, and its link arrives here.</p>}
      </section>
      <section>
        <h2>Mail</h2>
        {mail.map(({ to, subject, text, idempotencyKey }) => (
          <details key={idempotencyKey}>
            <summary>
              {subject} <small>{to}</small>
            </summary>
            <pre>{text}</pre>
          </details>
        ))}
      </section>
    </>
  );
}
