<resources>
    <color name="page">#1A1A2E</color>
</resources>
