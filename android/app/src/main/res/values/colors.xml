<resources>
    <color name="page">#F5F7FA</color>
    <color name="primary">#296EAE</color>
</resources>
